const HEC_22 = 'FHWA, Urban Drainage Design Manual (HEC-22), 4th ed., 2024';
const WATER_MEASUREMENT_MANUAL = 'USBR, Water Measurement Manual, 3rd ed., revised 2001';

export const hec22 = (place) => `${HEC_22}: ${place}.`;
export const waterMeasurementManual = (place) => `${WATER_MEASUREMENT_MANUAL}: ${place}.`;
