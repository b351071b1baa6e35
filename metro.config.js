const { getDefaultConfig } = require("expo/metro-config");

// The tabs use Feather icons, so Android needs no Material Symbols font.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

const config = getDefaultConfig(__dirname);

// Drizzle's generated migrations import .sql files.
config.resolver.sourceExts.push("sql");
// Metro would otherwise crawl and watch the server's Python environment.
config.resolver.blockList.push(/[\\/]\.(venv|mypy_cache)([\\/].*)?$/);

// A production transform inlines the address, but Metro's cache key omits it:
// a release would otherwise keep the address of an earlier export.
if (process.env.NODE_ENV === "production") {
  config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;
}

module.exports = config;
