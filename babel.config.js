module.exports = {
  presets: ["babel-preset-expo"],
  // Drizzle's generated migrations import .sql files as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
