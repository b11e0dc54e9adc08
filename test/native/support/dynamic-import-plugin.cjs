/** A Babel plugin. Metro implements `import()` itself; Jest's CommonJS runtime needs a `require`. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: callPath }) {
      const [specifier] = callPath.node.arguments;
      callPath.replaceWith(template.expression.ast`
        Promise.resolve(${this.addHelper('interopRequireWildcard')}(require(${specifier})))
      `);
    },
  },
});
