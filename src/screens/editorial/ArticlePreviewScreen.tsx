export const ArticlePreviewScreen = () => null;
