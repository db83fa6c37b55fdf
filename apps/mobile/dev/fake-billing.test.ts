import { createApiClient } from "@/api/client";
import { MemoryServer } from "@/test/memory-server";
import { buildPlan } from "@/test/plans";

import { FakeBilling } from "./fake-billing";

function setUpFake() {
  const server = new MemoryServer();
  server.setRoute("GET /billing/plan", () => buildPlan());
  server.setRoute("POST /billing/purchase", () => buildPlan({ tier: "premium" }));
  const fake = new FakeBilling();
  return { server, fake, service: fake.createService(createApiClient(server.connection)) };
}

test("a purchase reaches the server by default", async () => {
  const { server, service } = setUpFake();

  await service.purchase("premium");

  expect(server.listRequests("POST /billing/purchase")).toHaveLength(1);
});

test("returns the plan that a developer set", async () => {
  const { fake, service } = setUpFake();

  fake.planOverrides = { tier: "trial" };

  expect(await service.getPlan()).toMatchObject({ tier: "trial" });
});

test("fails on demand", async () => {
  const { fake, service } = setUpFake();

  fake.shouldFail = true;

  await expect(service.purchase("premium")).rejects.toThrow("shouldFail");
});
