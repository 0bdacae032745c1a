/** The backend stand-in confirms this token and no other. The production server refuses it. */
export const DEV_PURCHASE_TOKEN = 'dev-premium-purchase';
