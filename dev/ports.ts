export const APP_PORT = 8081;
export const API_PORT = 3000;
