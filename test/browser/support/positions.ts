/** 10 km north of Tromsø, with no other listed place closer. */
export const NEAR_TROMSO = { latitude: 69.74013, longitude: 18.94127 };
export const MID_ATLANTIC = { latitude: 30, longitude: -40 };
