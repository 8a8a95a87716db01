// Expo compiles `import.meta`, which PDFium's loader reads, to a global that workers aren't given.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
