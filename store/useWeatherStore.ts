import { z } from 'zod';
import { create } from 'zustand';
import { persistStore } from './persistStore';

const weatherSchema = z.object({});

export const useWeatherStore = create<z.infer<typeof weatherSchema>>(() => ({}));

export const persistedWeather = persistStore('weather', useWeatherStore, weatherSchema);
