export interface PickerServices {}
