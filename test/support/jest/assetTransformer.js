/** Turns an imported asset into a source whose `uri` is its path, so that Skia can load it. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify({ uri: filePath })};`,
  }),
};
