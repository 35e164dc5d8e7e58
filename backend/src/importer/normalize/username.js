/** Returns the form in which usernames are stored and compared: trimmed, lower case, NFC. */
export function normalizeUsername(username) {
  return username.trim().toLowerCase().normalize('NFC');
}
