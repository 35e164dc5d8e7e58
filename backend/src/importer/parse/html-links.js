const PLAN_FRAME = /(^|\/)(subst_\d+|navbar|[wv]\d{5})\.html?([?#]|$)/i;
const DAVINCI_INDEX_LIST = /(^| )(month|day-index|classes)( |$)/;

function findRefreshTarget({ name, attributes }) {
  if (name !== 'meta' || attributes['http-equiv']?.toLowerCase() !== 'refresh') return null;
  return /[;,]\s*(?:url\s*=\s*)?['"]?([^'"]+)/i.exec(attributes.content ?? '')?.[1].trim();
}

function findIndexTargets({ name, attributes, listNames }) {
  if (name === 'frame' || name === 'iframe') {
    return PLAN_FRAME.test(attributes.src ?? '') ? [attributes.src] : [];
  }
  // The navigation bar of Untis Info lists weeks. Schools use one of two directory layouts.
  if (name === 'option' && listNames.includes('week') && /^\d+$/.test(attributes.value ?? '')) {
    const week = attributes.value.padStart(2, '0');
    return [`../w/${week}/w00000.htm`, `../${week}/w/w00000.htm`];
  }
  if (!listNames.some((listName) => DAVINCI_INDEX_LIST.test(listName))) return [];
  const href = /href\s*=\s*'([^']+)'/.exec(attributes.onclick ?? '')?.[1] ?? attributes.href;
  return href && !href.startsWith('#') ? [href] : [];
}

/**
 * Returns the links that lead to further pages of the plan, each as a list of alternative hrefs.
 * A plan page continues at its refresh target; any other page may be an index or a frameset.
 */
export function findPlanLinks(linkElements, isPlan) {
  const indexLinks = isPlan
    ? []
    : linkElements.map(findIndexTargets).filter((hrefs) => hrefs.length);
  if (indexLinks.length > 0) return indexLinks;
  const refreshTarget = linkElements.map(findRefreshTarget).find(Boolean);
  return refreshTarget ? [[refreshTarget]] : [];
}
