export function MotorFormScreen() {
  return null;
}
