// Says whether each Kotlin or Objective-C file named on the command line is well formed.
// It runs as a process of its own because tree-sitter needs `import()`, which Jest lacks.
import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { Language, Parser } from 'web-tree-sitter';

const GRAMMARS = {
    '.kt': 'node_modules/@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
    '.m': 'node_modules/tree-sitter-objc/tree-sitter-objc.wasm',
};

/** The grammar can't follow a conditional into the middle of a declaration. */
function asSeenOnIos(source) {
    return source.replace(
        /^#if (!?)TARGET_OS_OSX\n([^]*?)(?:^#else\n([^]*?))?^#endif$/gm,
        (_, negated, then, otherwise = '') => (negated ? then : otherwise),
    );
}

await Parser.init();
const results = [];
for (const path of process.argv.slice(2)) {
    const parser = new Parser().setLanguage(await Language.load(GRAMMARS[extname(path)]));
    const { rootNode } = parser.parse(asSeenOnIos(readFileSync(path, 'utf8')));
    results.push({ path, parses: !rootNode.hasError });
}
console.log(JSON.stringify(results));
