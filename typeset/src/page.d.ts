/**
 * The hidden WebView's whole HTML, made by `npm run build --workspace typeset`.
 * Once loaded, it has `Typesetter`'s `typeset` as a global function.
 */
export declare const page: string;
