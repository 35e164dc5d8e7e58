/** Opens the browser's share sheet or, where there is none, resolves to "copied" after copying `url`. */
export async function shareLink(url) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ url }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
