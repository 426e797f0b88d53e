export type WeatherServices = object;
