/** Shared by the dev app and the dev server. The release server accepts none of these. */
export const DEV_API_PORT = 8787;
export const TEST_LOGINS = ['Test reader one', 'Test reader two'];
/** An identity token is this prefix and any subject. */
export const TEST_LOGIN_PREFIX = 'test-login:';
/** A receipt token is this prefix and its transaction id. */
export const TEST_RECEIPT_PREFIX = 'test-receipt:';
