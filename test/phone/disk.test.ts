import { phone } from "./support/phone";

const app = () => ({
  ...jest.requireActual("@/services/storage/app-disk"),
  ...jest.requireActual("@/services/storage/whole-file"),
});

beforeEach(() => phone.reset());

test("bytes that don't fit on the disk never replace a file", async () => {
  const { appDisk, writeWhole } = app();
  await writeWhole(appDisk, "library/a", Uint8Array.of(1, 2, 3, 4));
  phone.device.diskFull = true;
  await expect(writeWhole(appDisk, "library/a", Uint8Array.of(5, 6, 7, 8))).rejects.toThrow();
  expect([...(await appDisk.read("library/a"))]).toEqual([1, 2, 3, 4]);
});

test("an append to a full disk fails, and the app lives to append again", async () => {
  const { appDisk } = app();
  await appDisk.append("recordings/a.log", "é\n");
  Object.assign(phone.device, { diskFull: true, tornShare: 0 });
  await expect(appDisk.append("recordings/a.log", "lost\n")).rejects.toThrow();
  phone.device.diskFull = false;
  await appDisk.append("recordings/a.log", "kept\n");
  expect(Buffer.from(await appDisk.read("recordings/a.log")).toString()).toBe("é\nkept\n");
});
