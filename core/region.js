/** The Google Cloud region (Tel Aviv) where the functions run and where the app calls them. */
export const FUNCTIONS_REGION = 'me-west1';
