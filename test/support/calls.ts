export async function getHouseholdId(device) {
  return (await device.api.getIdentity({})).member.home.id;
}

export async function getMemberId(device) {
  return (await device.api.getIdentity({})).member.id;
}

export async function getHomeTarget(device) {
  return { kind: 'home', householdId: await getHouseholdId(device) };
}

export async function ringHome(panel, residentDevice) {
  return panel.sendCommand('ringFromDoor', { target: await getHomeTarget(residentDevice) });
}

export async function unlockDoor(device, stationId) {
  await device.sendCommand('unlockDoor', await device.sendCommand('prepareUnlock', { stationId }));
}
