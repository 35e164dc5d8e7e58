import { ApiError } from '../api-error.js';
import { findSchool } from '../db/school.db.js';
import { getSchoolTime } from '../school-time.js';

export async function getSchool(database) {
  const school = await findSchool(database);
  if (!school) {
    const message = 'The school is not configured. Run "configure-school <school.json>" first.';
    throw new ApiError(503, 'school_not_configured', message);
  }
  return school;
}

export async function getSchoolToday(database) {
  const { timeZone } = await getSchool(database);
  return getSchoolTime(timeZone).date;
}
