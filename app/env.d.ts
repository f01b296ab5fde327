/// <reference types="expo/types" />

declare module 'moment/locale/ja';

declare module '*.db' {
    const asset: number;
    export default asset;
}
