const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      ...moduleNameMapper,
      // The "react-native" export condition selects .mjs files, which Jest 29 cannot load.
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

// *.test.ts files cover modules with no React Native import and run once, in plain Node.
// *.test.tsx files render components and run under both platform presets.
module.exports = {
  // With a cold cache, the first test of a file also transforms React Native.
  testTimeout: 180_000,
  // Each screen test file leaves a copy of React Native on the heap, so workers are recycled.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,test,dev,benchmarks}/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/test/seedProperties.ts"],
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
