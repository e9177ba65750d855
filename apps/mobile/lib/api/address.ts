import Constants from 'expo-constants';

export const API_URL: string = Constants.expoConfig?.extra?.apiUrl;
