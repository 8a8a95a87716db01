const { readFileSync } = require('node:fs');

/** A Babel plugin that replaces `inlineFileAsBase64('package/file')` with the file's content. */
module.exports = ({ types }) => ({
    name: 'inline-file',
    visitor: {
        CallExpression(path) {
            if (!types.isIdentifier(path.node.callee, { name: 'inlineFileAsBase64' })) return;
            const file = require.resolve(path.node.arguments[0].value);
            path.replaceWith(types.stringLiteral(readFileSync(file, 'base64')));
        },
    },
});
