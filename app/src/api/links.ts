export const LINK_PREFIX = 'sprava://';
