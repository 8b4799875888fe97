// While it prepares a git package for a global install, npm replaces the target folder with a link to its
// temporary clone. It then reports success for a command that doesn't run, so stop before that.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error(
    'npm cannot build a git package during a global install. Leave out -g, or run "npm pack" in a clone and install that file with -g.',
  );
  process.exit(1);
}
