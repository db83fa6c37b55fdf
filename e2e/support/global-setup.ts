import { startDeployment } from "./deployment";

export default async function setUpDeployment() {
  const deployment = await startDeployment();
  // Test workers inherit these.
  process.env.E2E_BASE_URL = deployment.url;
  process.env.E2E_API_URL = deployment.apiUrl;
  process.env.E2E_MAILBOX_PATH = deployment.mailboxPath;
  return deployment.stop;
}
