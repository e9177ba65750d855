// The browser app is served by the API's own server.
export const API_URL = window.location.origin;
