/**
 * Returns the server's base URL, or null if none is configured. On a phone, `localhost` means the
 * computer that served the bundle, whose `host:port` is `bundleHostUri`.
 */
export function resolveApiUrl(configuredUrl, bundleHostUri) {
  if (!configuredUrl) return null;
  if (!bundleHostUri) return configuredUrl;
  const bundleHost = bundleHostUri.replace(/:\d+$/, '');
  return configuredUrl.replace(/\/\/localhost(?=[:/]|$)/, `//${bundleHost}`);
}
