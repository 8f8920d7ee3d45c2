<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Purlbook preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        font:
          15px/1.5 system-ui,
          sans-serif;
        font-synthesis: none;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither scroll bars nor focus outlines. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea,
      [aria-modal],
      [aria-modal] * {
        outline: none;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its layout, as on a phone, so its lists keep their position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A phone draws Korean titles in the system font's semibold. */
      @font-face {
        font-family: Figtree-SemiBold;
        src: local('Noto Sans CJK KR Bold'), local('AppleSDGothicNeo-SemiBold');
        unicode-range: U+AC00-D7A3;
      }
      @font-face {
        font-family: Fraunces-SemiBold;
        src: local('Noto Sans CJK KR Bold'), local('AppleSDGothicNeo-SemiBold');
        unicode-range: U+AC00-D7A3;
      }
      .notification {
        position: fixed;
        z-index: 100000;
        top: 8px;
        left: 8px;
        right: 8px;
        padding: 12px 16px;
        border: 0;
        border-radius: 18px;
        background: #2b2c31;
        box-shadow: 0 6px 24px #0005;
        color: #fff;
        font: inherit;
        text-align: left;
        white-space: pre-line;
      }
      .notification::first-line {
        font-weight: 600;
      }
      .shell {
        display: flex;
        flex: 1;
        align-items: center;
        justify-content: center;
        gap: 48px;
        background: #ded6c9;
        color: #22252e;
      }
      .shell iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #22252e;
        border-radius: 32px;
      }
      .shell aside {
        width: 280px;
      }
      .shell label {
        display: block;
      }
      .shell dd {
        margin: 0 0 8px;
      }
      .shell dt {
        font-weight: 600;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
