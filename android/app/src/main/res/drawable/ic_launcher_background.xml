<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:startColor="#3A2818"
        android:endColor="#1E1A15" />
</shape>
