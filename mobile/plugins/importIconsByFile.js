const fs = require("node:fs");
const path = require("node:path");

const PACKAGE = "lucide-react-native";

const readIconFiles = () => {
  const index = path.join(path.dirname(require.resolve(PACKAGE)), "../esm", `${PACKAGE}.js`);
  const files = new Map();
  for (const [, names, file] of fs.readFileSync(index, "utf8").matchAll(/\{(.*)\} from '\.\/(.*)'/g)) {
    for (const [, name] of names.matchAll(/default as (\w+)/g)) files.set(name, file);
  }
  return files;
};

/** A Babel plugin. Metro does not shake trees, so lucide's index would bring all 1,600 icons. */
module.exports = ({ types }) => {
  const files = readIconFiles();
  const importOne = (specifier) => {
    const file = files.get(specifier.node.imported?.name);
    if (!file) throw specifier.buildCodeFrameError(`${PACKAGE} has no such icon`);
    return types.importDeclaration(
      [types.importDefaultSpecifier(specifier.node.local)],
      types.stringLiteral(`${PACKAGE}/dist/esm/${file}`),
    );
  };
  return {
    visitor: {
      ImportDeclaration: (declaration) => {
        if (declaration.node.source.value !== PACKAGE) return;
        declaration.replaceWithMultiple(declaration.get("specifiers").map(importOne));
      },
    },
  };
};
