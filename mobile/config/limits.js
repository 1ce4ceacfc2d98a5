// Input limits. The server enforces the same values; text lengths are in code points.
export const MAX_SHORT_TEXT_LENGTH = 120;
export const MAX_LONG_TEXT_LENGTH = 4000;
export const MAX_REVIEW_LENGTH = 500;
export const MAX_TAG_COUNT = 40;
export const MAX_SEARCH_TAG_COUNT = 10;
export const MAX_EXPERIENCE_YEARS = 60;
export const MAX_LENGTH_METERS = 500;
export const MAX_AMOUNT_MINOR = 100_000_000;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_PAGE_SIZE = 100;
