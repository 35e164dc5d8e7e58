/** A kind is always shown as an icon and a word as well as a hue. */
export const KIND_STYLES = {
  cancelled: { hue: 'red', icon: 'close-circle' },
  substitute: { hue: 'amber', icon: 'person' },
  roomChange: { hue: 'sky', icon: 'location' },
  shifted: { hue: 'violet', icon: 'arrow-forward-circle' },
  exam: { hue: 'teal', icon: 'document-text' },
  other: { hue: 'slate', icon: 'information-circle' },
};
