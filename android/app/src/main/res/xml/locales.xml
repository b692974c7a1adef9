<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="ms" />
    <locale android:name="id" />
    <locale android:name="ar" />
    <locale android:name="tr" />
</locale-config>
