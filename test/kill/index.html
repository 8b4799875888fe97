<!doctype html>
<script type="module" src="./inBrowser.ts"></script>
