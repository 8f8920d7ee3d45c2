import type {HtmlViewProps} from '../../src/lib/platform/htmlView';

export const BrowserHtmlView = ({html}: HtmlViewProps) => (
  <iframe title="Article" sandbox="" srcDoc={html} />
);
