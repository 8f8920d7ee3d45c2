/** An `HtmlView` fills its parent, never scrolls or navigates, and provides the families of `fonts`. */
export interface HtmlViewProps {
  /** A complete document, with a `<head>`. */
  html: string;
  /**
   * Runs after each load of `html`, outside the page's Content-Security-Policy.
   * It reaches `onMessage` through `window.ReactNativeWebView.postMessage`.
   */
  script: string;
  label: string;
  onMessage: (data: string) => void;
}
