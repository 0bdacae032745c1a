const { name, slug, version, scheme, platforms, userInterfaceStyle, experiments } =
  require('../../app.json').expo;

// The development build already holds the native configuration, so plugins and icons are omitted.
module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms,
  userInterfaceStyle,
  experiments: { reactCompiler: experiments.reactCompiler },
};
