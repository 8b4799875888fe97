const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const PACKAGE = 'lucide-react-native';
const index = readFileSync(join(__dirname, '../../node_modules', PACKAGE, 'dist/esm', `${PACKAGE}.mjs`), 'utf8');

/** `Trash2` is in `trash-2`. Read from the package, because many icons also go by an older name. */
const files = new Map(
  [...index.matchAll(/export \{(.+)\} from '\.\/icons\/(.+)\.mjs'/g)].flatMap(([, names, file]) =>
    [...names.matchAll(/as (\w+)/g)].map(([, name]) => [name, file]),
  ),
);

/** A Babel plugin. Metro drops no unused exports, so an import from the package's index would bundle every icon. */
module.exports = ({ types }) => ({
  visitor: {
    Program(program) {
      for (const path of program.get('body')) {
        if (!path.isImportDeclaration() || path.node.source.value !== PACKAGE) continue;
        for (const specifier of path.get('specifiers')) {
          const { imported, local } = specifier.node;
          if (!files.has(imported?.name)) continue;
          const source = types.stringLiteral(`${PACKAGE}/icons/${files.get(imported.name)}`);
          specifier.remove();
          path.insertBefore(types.importDeclaration([types.importDefaultSpecifier(local)], source));
        }
        if (path.node.specifiers.every(({ importKind }) => importKind === 'type')) path.remove();
      }
      program.scope.crawl();
    },
  },
});
