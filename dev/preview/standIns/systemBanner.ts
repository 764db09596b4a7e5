const BANNER_DURATION_MS = 8000;

/** Shows what the phone's system would: a notification, speech, or another app. Returns a function that hides it. */
export function showSystemBanner(title: string, body: string, onClick?: () => void): () => void {
  const banner = Object.assign(document.createElement('button'), { className: 'system-banner' });
  banner.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('span'), { textContent: body }),
  );
  const hideBanner = (): void => banner.remove();
  banner.addEventListener('click', () => {
    hideBanner();
    onClick?.();
  });
  document.body.append(banner);
  setTimeout(hideBanner, BANNER_DURATION_MS);
  return hideBanner;
}
