module.exports = {
  preset: "jest-expo",
  // Reanimated loads only with the JavaScript implementation of its worklets.
  resolver: "react-native-worklets/jest/resolver",
  moduleNameMapper: {
    // Jest cannot parse the .mjs build.
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js"
  },
  modulePathIgnorePatterns: ["<rootDir>/(server|\\.ci|\\.data|dist)/"],
  setupFiles: ["<rootDir>/tests/support/setup.js"],
  testMatch: ["<rootDir>/tests/**/*.test.js"],
  // The first render transforms React Native, which is slow with a cold cache.
  testTimeout: 180_000
};
