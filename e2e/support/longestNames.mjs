// Names of the maximum length, 80 characters.

export const LONGEST_PROJECT_NAME = "Northwest Regional Medical Center Parking Structure and Łódź Pavilion, Phase 2B.";
export const LONGEST_DISPLAY_NAME = "María del Carmen Fernández-Villaverde de la Cruz y Wolfeschlegelsteinhausen III.";
