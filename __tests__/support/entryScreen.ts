import { launchApp } from "./app";
import { addServerEntry } from "./entries";
import { createSignedInPhone } from "./phone";

/** Launches the app on the detail screen of an analysed entry. `changes` override any of its fields. */
export async function openEntry(changes = {}) {
  const phone = await createSignedInPhone();
  const { id } = addServerEntry(phone.fakeApi, changes);
  phone.fakeApi.member.isAnalysisPaused = true;

  await launchApp(phone, `/entry/${id}`);

  phone.fakeApi.member.isAnalysisPaused = false;
  return { id, phone, fakeApi: phone.fakeApi };
}
