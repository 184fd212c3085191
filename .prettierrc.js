module.exports = {
  arrowParens: 'avoid',
  jsxSingleQuote: true,
  printWidth: 110,
  semi: false,
  singleQuote: true,
  trailingComma: 'all',
}
