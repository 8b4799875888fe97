const LISTED = ['debug_meta', 'event_id', 'exception', 'level', 'platform', 'release', 'sdk', 'tags', 'timestamp'];

/** The parts of an error report that the privacy page does not cover. */
export const unlistedFieldsOf = report => Object.keys(report).filter(field => !LISTED.includes(field));
