import { courseSchema, type Course } from '@yamashiori/core/course/model';
import { isPackedLine, packLine, unpackLine } from '@yamashiori/core/plan/packedLine';
import { z } from 'zod';

/** A course as the key-value store holds it, where twenty lines of plain JSON might not fit. */
export const packedCourseSchema = courseSchema.extend({ line: z.string().refine(isPackedLine) });
type PackedCourse = z.infer<typeof packedCourseSchema>;

/** A plan is stored after every edit, and its course stays the same object throughout. */
const packedCourses = new WeakMap<Course, PackedCourse>();

export function withPackedCourse<Holder extends { course: Course }>({ course, ...rest }: Holder) {
    const packed = packedCourses.get(course) ?? { ...course, line: packLine(course.line) };
    packedCourses.set(course, packed);
    return { ...rest, course: packed };
}

export function withWholeCourse<Holder extends { course: PackedCourse }>({
    course,
    ...rest
}: Holder) {
    return { ...rest, course: { ...course, line: unpackLine(course.line) } };
}
