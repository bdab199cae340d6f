/** Sets fields of the fake address book of a launched app, such as `permission` or `entries`. */
export async function configureAddressBook(device, fields) {
  await device.page.waitForFunction(() => globalThis.keyfolkServices);
  await device.page.evaluate(
    (values) => void Object.assign(globalThis.keyfolkServices.addressBook, values),
    fields,
  );
}
