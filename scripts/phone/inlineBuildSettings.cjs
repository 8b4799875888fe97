const { readBuildSettings } = require('./readBuildSettings.cjs');

/** A Babel plugin that writes the build's settings over `process.env.NAME`. */
module.exports = ({ types }) => ({
  visitor: {
    Program(program, { file }) {
      const settings = readBuildSettings();
      if (file.opts.envName === 'production' && URL.parse(settings.BACKEND_URL)?.protocol !== 'https:') {
        throw new Error("A release build needs your backend's https:// address. Set BACKEND_URL in .env.");
      }
      program.traverse({
        MemberExpression(path) {
          const name = Object.keys(settings).find(key => path.matchesPattern(`process.env.${key}`));
          if (name) path.replaceWith(types.stringLiteral(settings[name]));
        },
      });
    },
  },
});
