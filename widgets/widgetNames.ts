/** Also the name of the Swift struct and the Java class that the config plugins generate. */
export const WIDGET_NAME = 'SessionWidget';

export const LIVE_ACTIVITY_NAME = 'MatchActivity';
