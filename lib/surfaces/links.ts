export const URL_SCHEME = 'changeover';

export const HOME_URL = `${URL_SCHEME}:///`;
export const SCHEDULE_URL = `${URL_SCHEME}:///schedule`;
