// Beside React Native's `window`, the `navigator` of Node 21 and later passes for a browser's with MathJax.
Reflect.deleteProperty(globalThis, 'navigator');
