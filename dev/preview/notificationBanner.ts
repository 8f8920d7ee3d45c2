const DISPLAY_DURATION_MS = 15_000;

/** Shows a banner over the app, as the phone's system would. */
export const showNotificationBanner = (
  title: string,
  body: string,
  onClick?: () => void,
): void => {
  const banner = document.createElement('button');
  banner.className = 'notification';
  banner.textContent = `${title}\n${body}`;
  banner.addEventListener('click', () => {
    banner.remove();
    onClick?.();
  });

  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
};

export const removeNotificationBanners = (): void =>
  document.querySelectorAll('.notification').forEach(banner => banner.remove());
