import { device } from "./device";

const { tasks } = device.process;

export function defineTask(name: string, task: Parameters<typeof tasks.set>[1]) {
  tasks.set(name, task);
}
