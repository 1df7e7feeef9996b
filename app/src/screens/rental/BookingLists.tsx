export function IncomingBookingList() {
  return null;
}
export function OutgoingBookingList() {
  return null;
}
