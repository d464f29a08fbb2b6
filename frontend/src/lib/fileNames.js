/** At most 4 bytes each, so that a name and its extension fit in 255 bytes. */
const MAX_CODE_POINTS = 60;

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} ._()+,&'-]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const APP_EXTENSION = /\.(pdf|dsurvey)$/i;

const trimSeparators = (text) => text.replace(/^[ .-]+|[ .-]+$/g, '');

/** Returns a base name that is safe on every file system, or '' if nothing usable remains. */
export function sanitiseFileName(name) {
  const safeName = name
    .normalize('NFC')
    .trim()
    .replace(APP_EXTENSION, '')
    .replace(/\s+/g, ' ')
    .replace(UNSAFE_CHARACTERS, '-');
  const baseName = trimSeparators([...trimSeparators(safeName)].slice(0, MAX_CODE_POINTS).join(''));
  return WINDOWS_DEVICE_NAME.test(baseName) ? `_${baseName}` : baseName;
}

export function getDefaultFileName({ vesselSnapshot, date }) {
  return sanitiseFileName(`Draft survey ${date} ${vesselSnapshot.name}`);
}

export function getSurveyFileName(survey, extension) {
  return `${sanitiseFileName(survey.fileName) || getDefaultFileName(survey)}.${extension}`;
}
