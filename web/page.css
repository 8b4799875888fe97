:root {
  --page: #faf9f6;
  --ink: #171a26;
  --thread: #2238c4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #12141c;
    --ink: #f3f1eb;
    --thread: #a3b1ff;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
  word-spacing: 0.08em;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid var(--thread);
  outline-offset: 2px;
}

/* Keeps the pale ring visible on a pale tag. */
@media (prefers-color-scheme: dark) {
  :focus-visible {
    box-shadow: 0 0 0 5px var(--page);
  }
}

/* A heading takes the focus so that Tab starts from it, and is no control. */
:is(h1, h2):focus-visible {
  outline: none;
  box-shadow: none;
}

.dims-when-pressed:active:not([aria-disabled='true']) {
  opacity: 0.6;
}
